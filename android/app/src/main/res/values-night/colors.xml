<resources>
    <color name="ground">#17110B</color>
    <color name="accent">#FFBE5C</color>
</resources>
