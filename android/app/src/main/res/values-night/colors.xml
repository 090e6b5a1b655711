<resources>
    <color name="background">#000000</color>
    <color name="accent">#DFF23A</color>
</resources>
