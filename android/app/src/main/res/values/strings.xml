<resources>
    <string name="app_name">Wordloupe</string>
</resources>
