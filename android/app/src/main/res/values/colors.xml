<resources>
    <color name="background">#F5F5F8</color>
    <color name="accent">#4A45D1</color>
</resources>
