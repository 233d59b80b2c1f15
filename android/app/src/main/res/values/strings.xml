<resources>
    <string name="app_name">OfflineBudgetPlanner</string>
</resources>
