<?xml version="1.0" encoding="utf-8"?>
<!-- Generated from assets/icon/ by "npm run build:icons". -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="288dp"
    android:height="288dp"
    android:viewportWidth="2304"
    android:viewportHeight="2304">
    <group
        android:translateX="640"
        android:translateY="640">
        <path
            android:pathData="M-64 512a576 576 0 1 0 1152 0a576 576 0 1 0 -1152 0Z"
            android:fillColor="@color/icon_background" />
        <path
            android:name="text-lines"
            android:pathData="M124 352H900M124 616H852"
            android:strokeColor="#318476"
            android:strokeWidth="52"
            android:strokeLineCap="round" />
        <path
            android:name="highlighted-line"
            android:pathData="M124 484H900"
            android:strokeColor="#FFD84D"
            android:strokeWidth="52"
            android:strokeLineCap="round" />
        <path
            android:name="rim-shadow"
            android:pathData="M208 504a292 292 0 1 0 584 0a292 292 0 1 0 -584 0ZM715 719l60 60"
            android:strokeColor="#075045"
            android:strokeWidth="56"
            android:strokeLineCap="round" />
        <path
            android:name="grip-shadow"
            android:pathData="M776 780l68 68"
            android:strokeColor="#075045"
            android:strokeWidth="104"
            android:strokeLineCap="round" />
        <path
            android:name="lens"
            android:pathData="M208 484a292 292 0 1 0 584 0a292 292 0 1 0 -584 0Z"
            android:fillColor="#06423A" />
        <path
            android:name="magnified-line"
            android:pathData="M241.6 348H758.4A292 292 0 0 1 758.4 620H241.6A292 292 0 0 1 241.6 348Z"
            android:fillColor="#FFD84D" />
        <path
            android:name="letters"
            android:pathData="M400.4 575L335.6 575L335.6 559.1L346.7 557.1Q351.5 555.8 354 553.2Q356.4 550.7 358.9 543.3L411.9 395.5L447.3 395.5L500.3 543.8Q502.8 550.7 504.7 553.2Q506.7 555.8 511.8 556.8L521.5 558.9L521.5 575L444.4 575L444.4 559.1L457.5 557.3Q462.4 556.6 463.5 553.6Q464.7 550.7 462.6 544.5L453.9 518.7L390.2 518.7L381.7 543.5Q379.9 548.6 380.3 552.5Q380.7 556.3 387.9 557.3L400.4 559.4L400.4 575M422.4 424L396.3 500.5L448.3 500.5L423.5 424L422.4 424M569.9 578.6Q552.5 578.6 542.2 569.1Q532 559.6 532 543.8Q532 529.2 539.6 520.5Q547.1 511.8 563.4 507.5Q579.6 503.3 606 502L606 484.6Q606 474.9 603.6 468.5Q601.1 462.1 596 459Q590.9 456 581.9 456Q575.5 456 569.4 457.9Q563.2 459.8 559.9 462.9Q562.2 466.7 563.7 469.7Q565.3 472.6 566 474.5Q566.8 476.4 566.8 478Q566.8 483.4 562.2 486.9Q557.6 490.5 549.7 490.5Q541.7 490.5 537.5 486.6Q533.3 482.6 533.3 475.9Q533.3 466.2 540.4 458.3Q547.6 450.3 559.9 445.6Q572.2 440.9 587.6 440.9Q605.2 440.9 616.9 446Q628.5 451.1 634.1 461.7Q639.8 472.3 639.8 488.5L639.8 545.6Q639.8 551.4 642.3 554.3Q644.9 557.1 650.3 557.1Q653.1 557.1 655.6 556.6Q658.2 556.1 661.3 555L664.4 567.6Q659.2 571.9 651.6 575.3Q643.9 578.6 636.4 578.6Q624.4 578.6 617.6 572.8Q610.8 567.1 609.3 556.6Q605.2 563.2 599.7 568.2Q594.2 573.2 586.8 575.9Q579.4 578.6 569.9 578.6M583.2 558.1Q589.9 558.1 595 555.3Q600.1 552.5 603 547.4Q606 542.2 606 535.6L606 517.4Q592.4 517.4 583.5 519.8Q574.5 522.3 570.3 527.3Q566 532.2 566 540.2Q566 548.4 570.5 553.2Q575 558.1 583.2 558.1"
            android:fillColor="#17201E" />
        <path
            android:name="rim"
            android:pathData="M208 484a292 292 0 1 0 584 0a292 292 0 1 0 -584 0ZM715 699l60 60"
            android:strokeColor="#F6F4EE"
            android:strokeWidth="56"
            android:strokeLineCap="round" />
        <path
            android:name="grip"
            android:pathData="M776 760l68 68"
            android:strokeColor="#F6F4EE"
            android:strokeWidth="104"
            android:strokeLineCap="round" />
    </group>
</vector>
