"""Runs memory-intensive work, such as a PIN hash, off the event loop and one call at a time."""

import asyncio
from collections.abc import Callable
from concurrent.futures import ThreadPoolExecutor
from typing import TypeVar, TypeVarTuple

ArgumentsT = TypeVarTuple("ArgumentsT")
ResultT = TypeVar("ResultT")

# One thread, because the allocator keeps what each thread has used.
executor = ThreadPoolExecutor(max_workers=1)


async def run_memory_intensive_call(
    function: Callable[[*ArgumentsT], ResultT], *arguments: *ArgumentsT
) -> ResultT:
    return await asyncio.get_running_loop().run_in_executor(executor, function, *arguments)
