<resources>
    <string name="app_name">Lanterm</string>
</resources>
