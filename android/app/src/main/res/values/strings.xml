<resources>
    <string name="app_name">Homeroll</string>
</resources>
