from watchpost.jobs import (
    accolades,
    alerts,
    auth,
    chat,
    emergencies,
    invites,
    media,
    schedule,
    tasks,
)

JOBS = [
    *accolades.JOBS,
    *alerts.JOBS,
    *auth.JOBS,
    *chat.JOBS,
    *emergencies.JOBS,
    *invites.JOBS,
    *media.JOBS,
    *schedule.JOBS,
    *tasks.JOBS,
]
