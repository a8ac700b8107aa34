<resources>
    <string name="app_name">Tallgrass</string>
</resources>
