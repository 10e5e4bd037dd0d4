from datetime import timedelta

from watchpost.job_queue import Job
from watchpost.services.alert_delivery import deliver_pending_alerts
from watchpost.services.alert_inbox import delete_old_alerts
from watchpost.services.devices import delete_idle_sessions

JOBS = [
    Job(deliver_pending_alerts, interval=timedelta(seconds=5)),
    Job(delete_old_alerts, interval=timedelta(hours=6)),
    Job(delete_idle_sessions, interval=timedelta(hours=6)),
]
