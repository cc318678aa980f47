<resources>
    <string name="app_name">Exchange</string>
</resources>
