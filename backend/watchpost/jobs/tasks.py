from datetime import timedelta

from watchpost.job_queue import Job
from watchpost.services.tasks.alerts import create_task_due_alerts

JOBS = [Job(create_task_due_alerts, interval=timedelta(minutes=1))]
