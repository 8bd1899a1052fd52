<resources>
    <color name="app_background">#F6F4EE</color>
    <color name="app_accent">#0B6557</color>
    <color name="icon_background">#0B6557</color>
</resources>
