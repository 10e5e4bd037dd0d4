from datetime import timedelta

from watchpost.job_queue import Job
from watchpost.services.alert_delivery import deliver_pending_alerts
from watchpost.services.alert_inbox import delete_old_alerts

JOBS = [
    Job(deliver_pending_alerts, interval=timedelta(seconds=5)),
    Job(delete_old_alerts, interval=timedelta(hours=6)),
]
