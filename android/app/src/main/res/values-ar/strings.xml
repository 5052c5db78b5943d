<resources>
    <string name="app_name">براحة</string>
</resources>
