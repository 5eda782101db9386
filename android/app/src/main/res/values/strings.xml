<resources>
    <string name="app_name">Spotwell</string>
</resources>
