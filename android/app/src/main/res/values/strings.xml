<resources>
    <string name="app_name">Lotlight</string>
</resources>
