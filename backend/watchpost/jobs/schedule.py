from datetime import timedelta

from watchpost.job_queue import Job
from watchpost.services.schedule.expansion import extend_event_series
from watchpost.services.schedule.reminders import send_shift_reminders

JOBS = [
    Job(extend_event_series, interval=timedelta(hours=6)),
    Job(send_shift_reminders, interval=timedelta(minutes=15)),
]
