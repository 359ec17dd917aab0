<resources>
    <color name="ground">#121413</color>
</resources>
