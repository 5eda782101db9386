<resources>
    <color name="primary">#5CC6F5</color>
</resources>
