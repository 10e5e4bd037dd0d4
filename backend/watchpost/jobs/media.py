from datetime import timedelta

from watchpost.job_queue import Job
from watchpost.services.media import delete_unattached_media

JOBS = [Job(delete_unattached_media, interval=timedelta(hours=6))]
