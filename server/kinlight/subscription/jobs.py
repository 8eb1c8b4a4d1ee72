from kinlight.jobs import JobRegistry

jobs = JobRegistry()
