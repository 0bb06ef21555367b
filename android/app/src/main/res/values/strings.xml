<resources>
    <string name="app_name">TeamWorkflowPlanner</string>
</resources>
