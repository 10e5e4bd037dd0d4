from datetime import timedelta

from watchpost.job_queue import Job
from watchpost.services.chat.alerts import create_chat_alerts

JOBS = [Job(create_chat_alerts, interval=timedelta(seconds=30))]
