from datetime import timedelta

from watchpost.job_queue import Job
from watchpost.services.emergencies.escalation import escalate_emergencies

# Each API process polls for escalations itself. This job covers an outage of all of them.
JOBS = [Job(escalate_emergencies, interval=timedelta(seconds=15))]
