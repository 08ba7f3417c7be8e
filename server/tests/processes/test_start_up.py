import subprocess
import sys

from tests.support.databases import SERVER_DIRECTORY
from tests.support.ports import find_free_port
from tests.support.server_process import PRODUCTION_FACTORY, START_TIMEOUT_S


def test_workers_are_not_restarted_when_a_setting_is_missing():
    options = ["--factory", PRODUCTION_FACTORY, "--workers=2", f"--port={find_free_port()}"]
    result = subprocess.run(
        [sys.executable, "-m", "uvicorn", *options],
        cwd=SERVER_DIRECTORY,
        env={},
        capture_output=True,
        text=True,
        timeout=START_TIMEOUT_S,
    )
    assert "JWT_SECRET" in result.stderr
