<resources>
    <color name="app_background">#0D1312</color>
    <color name="app_accent">#74DCC5</color>
</resources>
