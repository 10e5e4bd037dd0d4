from dataclasses import dataclass

from watchpost.gateways.mail import Mailer
from watchpost.gateways.push import PushGateway
from watchpost.gateways.storage import MediaStorage


@dataclass(frozen=True)
class Gateways:
    mailer: Mailer
    storage: MediaStorage
    # None when the operator runs no push relay; alerts then go by e-mail.
    push: PushGateway | None
