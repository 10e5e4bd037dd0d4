from datetime import timedelta

from watchpost.job_queue import Job
from watchpost.services.devices import delete_idle_sessions
from watchpost.services.login_codes import delete_expired_login_codes

JOBS = [
    Job(delete_expired_login_codes, interval=timedelta(minutes=15)),
    Job(delete_idle_sessions, interval=timedelta(hours=6)),
]
