from datetime import timedelta

from watchpost.job_queue import Job
from watchpost.services.accolade_expiry import send_accolade_expiry_alerts

JOBS = [Job(send_accolade_expiry_alerts, interval=timedelta(hours=1))]
