<resources>
    <color name="accent">#B5431A</color>
    <color name="ground">#F5F8FC</color>
</resources>
