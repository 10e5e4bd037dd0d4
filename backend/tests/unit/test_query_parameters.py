from watchpost.openapi import build_openapi_document


def test_query_parameters_are_camel_case():
    parameter_names = {
        parameter["name"]
        for operations in build_openapi_document()["paths"].values()
        for operation in operations.values()
        for parameter in operation.get("parameters", [])
        if parameter["in"] == "query"
    }

    assert {name for name in parameter_names if "_" in name} == set()
