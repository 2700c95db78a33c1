from concurrent.futures import ThreadPoolExecutor


def run_concurrently(function, call_count):
    """Call function on call_count threads at once and return the results."""
    with ThreadPoolExecutor(call_count) as executor:
        futures = [executor.submit(function) for _ in range(call_count)]
        return [future.result() for future in futures]
