from watchpost.schemas.base import Schema


class ReadinessRead(Schema):
    # False is a degraded state: writes succeed, while live updates and jobs wait.
    is_redis_reachable: bool
