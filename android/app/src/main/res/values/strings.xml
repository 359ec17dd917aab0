<resources>
    <string name="app_name">Lampwalk</string>
</resources>
