import asyncio
import os
import pwd
import shutil
import subprocess
from contextlib import asynccontextmanager
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.ports import find_free_port


def find_program(name):
    """Debian keeps PostgreSQL's server programs off PATH."""
    directories = [os.environ["PATH"], *map(str, Path("/usr/lib/postgresql").glob("*/bin"))]
    if shutil.which("pg_config"):
        result = subprocess.run(["pg_config", "--bindir"], capture_output=True, text=True)
        directories = [*result.stdout.splitlines(), *directories]
    path = shutil.which(name, path=os.pathsep.join(directories))
    if path is None:
        raise FileNotFoundError(f"{name} is neither in `pg_config --bindir` nor on PATH")
    return path


class PostgresCluster:
    """A private cluster on a loopback port, which it keeps across restarts."""

    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"postgresql://postgres@127.0.0.1:{self._port}/postgres"
        # PostgreSQL refuses to run as root.
        self._user_id = pwd.getpwnam("nobody").pw_uid if os.geteuid() == 0 else None
        if self._user_id is not None:
            shutil.chown(directory, self._user_id)

    async def initialize(self):
        options = ["--username=postgres", "--auth=trust", "--encoding=UTF8", "--no-locale"]
        await self._run_program("initdb", *options, "--no-sync")

    async def start(self):
        # Only the processes crash, never the kernel, so the page cache is durable enough.
        options = f"-h 127.0.0.1 -p {self._port} -k '' -c fsync=off"
        await self._run_program("pg_ctl", "start", "--log=log", f"--options={options}")

    async def stop(self, mode):
        """Mode `immediate` writes no checkpoint, so the next start runs crash recovery."""
        if (self._directory / "data" / "postmaster.pid").exists():
            await self._run_program("pg_ctl", "stop", f"--mode={mode}")

    async def _run_program(self, name, *arguments):
        command = [find_program(name), *arguments, "--pgdata=data"]
        await asyncio.to_thread(
            subprocess.run, command, cwd=self._directory, user=self._user_id, check=True
        )


@asynccontextmanager
async def serve_postgres():
    # Another user cannot enter pytest's `tmp_path`.
    with TemporaryDirectory() as directory:
        cluster = PostgresCluster(Path(directory))
        await cluster.initialize()
        try:
            await cluster.start()
            yield cluster
        finally:
            await cluster.stop("immediate")
