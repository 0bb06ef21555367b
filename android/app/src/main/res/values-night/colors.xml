<resources>
    <color name="background">#0E0F13</color>
    <color name="accent">#A5A2FF</color>
</resources>
