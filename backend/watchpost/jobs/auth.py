from datetime import timedelta

from watchpost.job_queue import Job
from watchpost.services.login_codes import delete_expired_login_codes

JOBS = [Job(delete_expired_login_codes, interval=timedelta(minutes=15))]
