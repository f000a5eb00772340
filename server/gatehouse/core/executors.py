"""Runs work that needs tens of megabytes, such as a PIN hash or a photo, off the event loop."""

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
