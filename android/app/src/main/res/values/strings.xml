<resources>
    <string name="app_name">Changeover</string>
</resources>
