from watchpost.job_queue import Job

JOBS: list[Job] = []
