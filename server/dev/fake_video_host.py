class FakeVideoHost:
    pass
