from watchpost.gateways import Gateways
from watchpost.gateways.mail import SmtpMailer
from watchpost.gateways.push_relay import RelayPushGateway
from watchpost.gateways.storage import DirectoryStorage
from watchpost.settings import GatewaySettings, Settings


def create_production_gateways(settings: Settings) -> Gateways:
    gateway_settings = GatewaySettings()
    return Gateways(
        mailer=SmtpMailer(gateway_settings),
        storage=DirectoryStorage(settings.media_directory),
        push=RelayPushGateway(gateway_settings) if gateway_settings.push_relay_url else None,
    )
