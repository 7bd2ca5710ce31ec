package httpserver

import (
	"context"

	"moyna/server/internal/api"
	"moyna/server/internal/subscription"
)

func (h handlers) GetSubscription(
	ctx context.Context, _ api.GetSubscriptionRequestObject,
) (api.GetSubscriptionResponseObject, error) {
	current, err := h.Subscriptions.Get(ctx, getCaller(ctx).User.ID)
	return api.GetSubscription200JSONResponse{SubscriptionResultJSONResponse: convertSubscription(current)}, err
}

func (h handlers) VerifyPurchase(
	ctx context.Context, request api.VerifyPurchaseRequestObject,
) (api.VerifyPurchaseResponseObject, error) {
	body := request.Body
	current, err := h.Subscriptions.ClaimPurchase(ctx, subscription.Claim{
		UserID: getCaller(ctx).User.ID, Store: subscription.StoreName(body.Store), ProductID: body.ProductID, Evidence: body.Evidence,
		IsTransferAllowed: !body.KeepsOwner,
	})
	return api.VerifyPurchase200JSONResponse{SubscriptionResultJSONResponse: convertSubscription(current)}, err
}

func (h handlers) ReceiveGoogleNotification(
	ctx context.Context, request api.ReceiveGoogleNotificationRequestObject,
) (api.ReceiveGoogleNotificationResponseObject, error) {
	var authorization string
	if request.Params.Authorization != nil {
		authorization = *request.Params.Authorization
	}
	err := h.Subscriptions.HandleNotification(ctx, subscription.Google, authorization, request.Body.Message.Data)
	return api.ReceiveGoogleNotification204Response{}, err
}

func (h handlers) ReceiveAppleNotification(
	ctx context.Context, request api.ReceiveAppleNotificationRequestObject,
) (api.ReceiveAppleNotificationResponseObject, error) {
	err := h.Subscriptions.HandleNotification(ctx, subscription.Apple, "", request.Body.SignedPayload)
	return api.ReceiveAppleNotification204Response{}, err
}

func convertSubscription(current subscription.Subscription) api.SubscriptionResultJSONResponse {
	return api.SubscriptionResultJSONResponse{
		Status: api.SubscriptionStatus(current.Status), ProductID: current.ProductID, ExpiresAt: current.ExpiresAt, IsRevoked: current.IsRevoked,
	}
}
