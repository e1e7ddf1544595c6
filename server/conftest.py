pytest_plugins = [
    "tests.fixtures.application",
    "tests.fixtures.catalogue",
    "tests.fixtures.curators",
    "tests.fixtures.dictionary",
]
