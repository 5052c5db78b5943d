<resources>
    <string name="app_name">Baraha</string>
</resources>
