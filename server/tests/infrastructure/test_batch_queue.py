import asyncio

import pytest

from kinlight.batch_queue import BatchQueue


@pytest.fixture
def batches():
    return []


@pytest.fixture
def queue(runtime, batches, monkeypatch):
    monkeypatch.setattr("kinlight.batch_queue.MAX_BATCH_SIZE", 3)

    async def invert_numbers(transaction, numbers):
        batches.append(numbers)
        if None in numbers:
            raise ConnectionResetError
        return [1 / number for number in numbers]

    return BatchQueue(runtime, invert_numbers, interval_s=0)


async def process_items(queue, items):
    return await asyncio.gather(*map(queue.process_item, items), return_exceptions=True)


async def test_concurrent_items_share_batches_up_to_the_size_limit(queue, batches):
    await process_items(queue, [1, 2, 4, 8])

    assert batches == [[1, 2, 4], [8]]


async def test_failing_item_fails_no_other(queue):
    first, second, third = await process_items(queue, [1, 0, 4])

    assert (first, type(second), third) == (1, ZeroDivisionError, 0.25)


async def test_outage_fails_the_whole_batch_in_one_attempt(queue, batches):
    results = await process_items(queue, [1, None])

    assert ([type(result) for result in results], len(batches)) == ([ConnectionResetError] * 2, 1)


async def test_canceled_caller_does_not_stop_the_queue(queue):
    canceled, remaining = (asyncio.create_task(queue.process_item(item)) for item in (1, 2))
    await asyncio.sleep(0)

    canceled.cancel()

    assert await remaining == 0.5
