from concurrent.futures import ProcessPoolExecutor
from multiprocessing import get_context

from clipband.garbage_collection import configure_garbage_collector


def create_process_pool(worker_count: int) -> ProcessPoolExecutor:
    # Forking is unsafe while the thread of a progress bar runs.
    return ProcessPoolExecutor(
        worker_count, get_context("spawn"), initializer=configure_garbage_collector
    )
