Request from <strong>{{ sign_in.redirect_host }}</strong>. It can set alarms on your phone, and
change or cancel its own. It can’t see your other alarms.
