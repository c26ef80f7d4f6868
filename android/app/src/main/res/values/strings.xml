<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Tincture</string>
    <string name="widget_daily_scent_name">Scent of the Day</string>
    <string name="widget_daily_scent_description">Today\'s scent, your streak and your matches left.</string>
    <string name="widget_reveal_prompt">Reveal today\'s scent</string>
    <string name="widget_streak_name">Streak</string>
    <string name="widget_streak_description">Your daily streak at a glance.</string>
    <string name="widget_streak_caption">Day streak</string>
    <string name="widget_streak_label">%1$d-day streak</string>
</resources>
