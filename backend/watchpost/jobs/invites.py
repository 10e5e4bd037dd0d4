from datetime import timedelta

from watchpost.job_queue import Job
from watchpost.services.invite_mail import send_pending_invites

JOBS = [Job(send_pending_invites, interval=timedelta(minutes=1))]
