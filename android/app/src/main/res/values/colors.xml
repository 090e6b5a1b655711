<resources>
    <color name="background">#F5F7FA</color>
    <color name="accent">#4F5C00</color>
</resources>
