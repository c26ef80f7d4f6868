<resources>
    <string name="app_name">Tincture</string>
</resources>
