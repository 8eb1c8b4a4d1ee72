from kinlight.realtime.server import PING_INTERVAL_RANGE_S


async def test_ping_interval_varies_between_reads(runtime):
    engine = runtime.socket_server.eio

    assert len({engine.ping_interval for _ in range(10)}) > 1


async def test_shortest_timeout_outlasts_the_longest_ping_interval(runtime):
    shortest_s, longest_s = PING_INTERVAL_RANGE_S

    assert shortest_s + runtime.socket_server.eio.ping_timeout >= longest_s + 10
