import pytest

from spoorline.auth.mailer import MailError, MailRefusedError, SmtpMailer
from tests.support.ports import LOOPBACK, reserve_closed_port
from tests.support.smtp_sink import run_smtp_sink


@pytest.fixture
def sink():
    with run_smtp_sink() as sink:
        yield sink


@pytest.fixture
def send_mail(settings, sink):
    def send_mail(security="none", timeout_s=30, port=sink.port):
        smtp_settings = {"smtp_host": LOOPBACK, "smtp_port": port, "smtp_security": security}
        mailer = SmtpMailer(settings.model_copy(update=smtp_settings), timeout_s)
        return mailer.send_mail(recipient="kari@example.com", subject="Code", body="Use 123456.")

    return send_mail


async def test_message_arrives_over_smtp(send_mail, sink):
    await send_mail()
    assert sink.list_codes("kari@example.com")[0].code == "123456"


async def test_message_has_the_headers_that_spam_filters_expect(send_mail, sink):
    await send_mail()
    assert {"From", "To", "Subject", "Date", "Message-ID"} <= set(sink.last_message.keys())


async def test_stalled_server_times_out(send_mail, sink):
    sink.delay_s = 60
    with pytest.raises(MailError) as error_info:
        await send_mail(timeout_s=0.2)
    assert error_info.type is not MailRefusedError


async def test_closed_port_is_a_refusal(send_mail):
    with reserve_closed_port() as port, pytest.raises(MailRefusedError):
        await send_mail(port=port)


async def test_starttls_does_not_fall_back_to_plain_text(send_mail, sink):
    with pytest.raises(MailError):
        await send_mail(security="starttls")
    assert sink.list_codes() == []
