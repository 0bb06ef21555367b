<resources>
    <string name="app_name">Team Workflow Planner</string>
    <string name="launcher_label">Team Planner</string>
</resources>
