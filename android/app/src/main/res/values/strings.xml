<resources>
    <string name="app_name">Budget Planner</string>
</resources>
