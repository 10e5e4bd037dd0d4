from watchpost.gateways import Gateways
from watchpost.gateways.mail import SmtpMailer
from watchpost.gateways.storage import DirectoryStorage
from watchpost.settings import GatewaySettings, Settings


def create_production_gateways(settings: Settings) -> Gateways:
    gateway_settings = GatewaySettings()
    return Gateways(
        mailer=SmtpMailer(gateway_settings),
        storage=DirectoryStorage(settings.media_directory),
        push=None,
    )
