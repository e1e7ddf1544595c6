import gc

# At Python's default, collections take about a seventh of the CPU time of the API and of an import.
ALLOCATIONS_PER_COLLECTION = 50_000


def configure_garbage_collector() -> None:
    gc.set_threshold(ALLOCATIONS_PER_COLLECTION)
