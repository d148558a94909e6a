<resources>
    <color name="ground">#FBF4E8</color>
    <color name="accent">#8A4700</color>
</resources>
